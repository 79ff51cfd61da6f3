import { useMutation, useQueryClient } from '@tanstack/react-query';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState } from 'react';
import { View } from 'react-native';
import { CACHED } from '../src/shared/ui/cached';
import { useServices } from '../src/shared/ui/hooks/useServices';
import {
  Button,
  Dialog,
  IconButton,
  showFailure,
  showToast,
  Switch,
  Text,
} from '../src/shared/ui/kit';
import type { JobSize } from '../test/support/largeJob';
import { addSampleJob, SAMPLE_JOBS } from './sampleJobs';
import { useTroubles } from './troubles';

export function DevTools() {
  const services = useServices();
  const cache = useQueryClient();
  const { isDiskFull, arePhotosDenied } = useTroubles();
  const [isOpen, setOpen] = useState(false);
  const adding = useMutation({
    mutationFn: (size: JobSize) => addSampleJob(services, size),
    onError: showFailure,
    onSuccess() {
      setOpen(false);
      showToast('Added to Recent projects');
      return cache.invalidateQueries({ queryKey: CACHED.recentWork });
    },
  });

  return isOpen ? (
    <Dialog title="Dev tools" onClose={() => setOpen(false)}>
      <Switch
        label="Disk is full"
        value={isDiskFull}
        onChange={value => useTroubles.setState({ isDiskFull: value })}
      />
      <Switch
        label="Photos are denied"
        value={arePhotosDenied}
        onChange={value => useTroubles.setState({ arePhotosDenied: value })}
      />
      <Text variant="label">Add a large job</Text>
      {Object.entries(SAMPLE_JOBS).map(([label, size]) => (
        <Button
          key={label}
          label={label}
          busy={adding.isPending && adding.variables === size}
          onPress={() => adding.mutate(size)}
        />
      ))}
    </Dialog>
  ) : (
    <View
      className="absolute rounded-xl bg-warning"
      style={{ left: 4, top: '50%' }}
    >
      <IconButton
        label="Dev tools"
        icon={Wrench}
        onPress={() => setOpen(true)}
      />
    </View>
  );
}
