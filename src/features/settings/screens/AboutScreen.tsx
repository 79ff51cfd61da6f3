import { useState } from 'react';
import { View } from 'react-native';
import { version } from '../../../../package.json';
import {
  Card,
  Dialog,
  Page,
  Row,
  ScrollBody,
  Text,
  TopBar,
} from '../../../shared/ui/kit';
import { Wordmark } from '../../../shared/ui/Wordmark';
import licences from '../domain/licences.json';

/** Licence files are wrapped for a terminal, which reads badly on a narrow screen. */
const reflowed = (text: string) =>
  text.replace(/(\S) *\r?\n *(?=[\w"(])/g, '$1 ');

export default function AboutScreen() {
  const [shown, show] = useState<(typeof licences)[number] | null>(null);
  return (
    <Page>
      <TopBar title="About" />
      <ScrollBody>
        <Card className="gap-2 p-4">
          <Wordmark large />
          <Text tone="soft">Version {version}</Text>
          <Text>
            Your plans, measurements and prices stay on this device. Tallyrod
            has no account and makes no network calls.
          </Text>
        </Card>
        <Card>
          <Text variant="label" role="heading" className="p-4 pb-3">
            Licences
          </Text>
          {licences.map(entry => (
            <Row
              key={entry.name}
              title={entry.name}
              detail={entry.licence}
              className="border-t border-line"
              onPress={() => show(entry)}
            />
          ))}
        </Card>
      </ScrollBody>
      {shown && (
        <Dialog title={shown.name} onClose={() => show(null)}>
          <View tabIndex={0}>
            <Text selectable>
              {reflowed(shown.text) || `Released under ${shown.licence}.`}
            </Text>
          </View>
        </Dialog>
      )}
    </Page>
  );
}
