import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import { View } from 'react-native';
import { Button, Section, Text } from '../../../shared/ui/kit';
import { useBackup } from '../hooks/useBackup';
import { useProjectFile } from '../hooks/useProjectFile';

function Fact({ label, value }: { label: string; value: string }) {
  return (
    <View className="flex-1 rounded-xl bg-quiet p-3">
      <Text variant="caption" tone="on-quiet">
        {label}
      </Text>
      <Text variant="row" figures>
        {value}
      </Text>
    </View>
  );
}

export function BackupSection() {
  const backup = useBackup();
  const projectFile = useProjectFile();
  return (
    <Section title="Backup">
      <Text tone="soft">
        This device holds the only copy of your work. A backup is one file with
        every project, your kits, price book and settings.
      </Text>
      <View className="flex-row gap-3">
        <Fact label="Space used" value={backup.spaceUsed} />
        <Fact label="Last backup" value={backup.lastBackup} />
      </View>
      <View className="flex-row flex-wrap gap-3">
        <Button
          label="Back up everything"
          look="primary"
          icon={HardDriveDownload}
          className="grow basis-56"
          onPress={backup.backUp}
        />
        <Button
          label="Restore a backup"
          icon={ArchiveRestore}
          className="grow basis-56"
          onPress={() => projectFile.open()}
        />
      </View>
      {backup.dialogs}
      {projectFile.dialogs}
    </Section>
  );
}
