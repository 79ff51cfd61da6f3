import FileImage from 'lucide-react-native/icons/file-image';
import Images from 'lucide-react-native/icons/images';
import { Image, View } from 'react-native';
import {
  Button,
  Labelled,
  Page,
  parseText,
  ScrollBody,
  Section,
  Segmented,
  TopBar,
  ValueField,
} from '../../../shared/ui/kit';
import { useLetterhead } from '../hooks/useLetterhead';

const PAPERS = [
  { value: 'letter', label: 'Letter' },
  { value: 'a4', label: 'A4' },
] as const;

export default function CompanyScreen() {
  const { company, change, ...letterhead } = useLetterhead();
  const stored = (key: Exclude<keyof typeof company, 'logo'>) => ({
    text: company[key],
    parse: parseText,
    onCommit: (text: string) => change({ [key]: text }),
  });
  return (
    <Page>
      <TopBar title="Company details" subtitle="Printed on your proposals" />
      <ScrollBody>
        <Section title="Letterhead">
          <ValueField
            label="Company name"
            maxLength={120}
            {...stored('name')}
          />
          <Labelled label="Logo">
            {company.logo && (
              <View className="self-start rounded-xl border border-line bg-white p-2">
                <Image
                  alt="Your logo"
                  accessibilityLabel="Your logo"
                  source={{ uri: company.logo }}
                  resizeMode="contain"
                  style={{ width: 160, height: 64 }}
                />
              </View>
            )}
            <View className="flex-row flex-wrap gap-3">
              <Button
                label="Choose logo"
                icon={FileImage}
                onPress={() => letterhead.chooseLogo('files')}
              />
              {letterhead.hasPhotoLibrary && (
                <Button
                  label="Photo library"
                  icon={Images}
                  onPress={() => letterhead.chooseLogo('photos')}
                />
              )}
              {company.logo && (
                <Button
                  label="Remove logo"
                  look="danger-outline"
                  onPress={() => change({ logo: null })}
                />
              )}
            </View>
          </Labelled>
          <ValueField
            label="Address"
            multiline
            maxLength={300}
            {...stored('address')}
          />
          <ValueField
            label="Contact"
            placeholder="Phone, email, website"
            maxLength={200}
            autoCapitalize="none"
            {...stored('contact')}
          />
          <ValueField
            label="Licence number"
            maxLength={80}
            {...stored('licence')}
          />
        </Section>
        <Section title="Documents">
          <ValueField
            label="Standard terms"
            multiline
            maxLength={20_000}
            hint="Printed on every proposal, above the signatures."
            {...stored('terms')}
          />
          <Segmented
            label="Paper"
            options={PAPERS}
            value={letterhead.paper}
            onChange={letterhead.choosePaper}
          />
        </Section>
      </ScrollBody>
    </Page>
  );
}
