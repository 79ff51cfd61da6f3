import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import type { LineItem } from '../../../shared/domain/entities';
import { followsText } from '../../../shared/domain/job/followers';
import { useJob } from '../../../shared/ui/hooks/useJob';
import { useNotation } from '../../../shared/ui/hooks/useServices';
import { Button, Fold, Switch, Text } from '../../../shared/ui/kit';
import { useRoutes } from '../../../shared/ui/routes';
import { reshaped } from '../application/reshapeItem';
import { takeTitle } from '../domain/followChoices';
import { useItemEdit } from '../hooks/useItemEdit';
import { EntryRow } from './EntryRow';
import { LeaderPicker } from './LeaderPicker';

export function FollowsFold({ item }: { item: LineItem }) {
  const routes = useRoutes();
  const notation = useNotation();
  const change = useItemEdit(item.id);
  const [isPicking, setPicking] = useState(false);
  const summary = useJob(job => followsText(job, item));
  const leaders = useJob(job =>
    item.follows.map(({ itemId }) => job.line(itemId)),
  );
  const followers = useJob(job =>
    job.lines.filter(line =>
      line.item.follows.some(({ itemId }) => itemId === item.id),
    ),
  );

  const open = (itemId: string) =>
    routes.push('Item', { projectId: item.projectId, itemId });
  const setFollows = (follows: LineItem['follows']) =>
    change((job, now) => reshaped(job, now, { follows }));
  const isLeader = followers.length > 0 || item.measureOnly;

  return (
    <Fold
      title="Follows"
      summary={summary || "Take another item's length, area or perimeter"}
      startOpen={item.follows.length > 0 || isLeader}
    >
      {item.follows.map((follow, index) => {
        const leader = leaders[index];
        const name = leader?.item.name ?? 'A deleted item';
        return (
          <EntryRow
            key={index}
            title={name}
            detail={leader ? takeTitle(leader, follow.takes) : ''}
            onPress={() => open(follow.itemId)}
            action={{
              label: `Stop following ${name}`,
              icon: X,
              onPress: () =>
                setFollows(item.follows.filter(other => other !== follow)),
            }}
          />
        );
      })}
      <Button
        label="Follow an item"
        icon={Plus}
        onPress={() => setPicking(true)}
      />
      {followers.length > 0 && (
        <Text variant="label" className="mt-1">
          Followed by
        </Text>
      )}
      {followers.map(({ item: follower, quantity, problems }) => (
        <EntryRow
          key={follower.id}
          title={follower.name}
          detail={
            problems.length > 0
              ? `Check this: it ${problems[0]}`
              : notation.quantity(quantity, follower.unit)
          }
          onPress={() => open(follower.id)}
        />
      ))}
      {isLeader && (
        <Switch
          label="Measures only"
          detail="It has no cost of its own, and is not flagged as unpriced."
          value={item.measureOnly}
          onChange={measureOnly => change({ measureOnly })}
        />
      )}
      {isPicking && (
        <LeaderPicker
          item={item}
          onPick={follow =>
            setFollows([...item.follows, follow]) && setPicking(false)
          }
          onClose={() => setPicking(false)}
        />
      )}
    </Fold>
  );
}
