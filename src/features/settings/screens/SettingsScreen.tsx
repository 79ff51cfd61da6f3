import BookOpen from 'lucide-react-native/icons/book-open';
import Building from 'lucide-react-native/icons/building';
import Info from 'lucide-react-native/icons/info';
import { View } from 'react-native';
import { useSettings } from '../../../shared/ui/hooks/useServices';
import { Card, Page, Row, ScrollBody, TopBar } from '../../../shared/ui/kit';
import { useRoutes } from '../../../shared/ui/routes';
import { useIsWide } from '../../../shared/ui/theme';
import { BackupSection } from '../../backup';
import { DefaultsCard } from '../components/DefaultsCard';
import { TradesCard } from '../components/TradesCard';

export default function SettingsScreen() {
  const routes = useRoutes();
  const { company } = useSettings();
  const isWide = useIsWide();
  const column = isWide ? 'flex-1 gap-3' : 'gap-3';
  return (
    <Page>
      <TopBar title="Settings" width="pair" />
      <ScrollBody width="pair">
        <View className={isWide ? 'flex-row gap-6' : 'gap-3'}>
          <View className={column}>
            <DefaultsCard />
            <Card>
              <Row
                title="Company details"
                detail={company.name || 'Your letterhead on proposals'}
                icon={Building}
                onPress={() => routes.navigate('Company')}
              />
              <Row
                title="Price book"
                detail="Your own and your suppliers' prices"
                icon={BookOpen}
                className="border-t border-line"
                onPress={() => routes.navigate('PriceBook')}
              />
            </Card>
            <BackupSection />
          </View>
          <View className={column}>
            <TradesCard />
            <Card>
              <Row
                title="About"
                detail="Version and licences"
                icon={Info}
                onPress={() => routes.navigate('About')}
              />
            </Card>
          </View>
        </View>
      </ScrollBody>
    </Page>
  );
}
