import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Mascot } from '../mascot/mascot';
import { AppScreen } from '../ui/app-screen';
import { LinkRow } from '../ui/link-row';
import { PageTitle } from '../ui/page-title';
import { RowText, type RowTextProps } from '../ui/row-text';
import { Rows } from '../ui/rows';
import { ScreenHeader } from '../ui/screen-header';
import { Section } from '../ui/section';
import { RateButton } from './rate-button';

const CREDITS = [
  { name: 'openFoodFacts', url: 'https://world.openfoodfacts.org' },
  { name: 'usda', url: 'https://fdc.nal.usda.gov' },
  { name: 'figtree', url: 'https://github.com/erikdkennedy/figtree' },
  { name: 'lucide', url: 'https://lucide.dev' },
] as const;

export function AboutScreen() {
  const { t } = useTranslation();
  return (
    <AppScreen header={<ScreenHeader title={t('about.title')} />}>
      <View className="flex-row flex-wrap items-center justify-between">
        <PageTitle
          title={t('common.appName')}
          detail={t('about.version', {
            version: Constants.expoConfig?.version,
          })}
        />
        <Mascot pose="lookout" height={96} />
      </View>
      <RateButton />
      <Rows>
        <Statement title={t('common.disclaimer')} detail={t('about.verify')} />
        <Statement
          title={t('about.kept.title')}
          detail={t('about.kept.detail')}
        />
        <Statement
          title={t('about.sent.title')}
          detail={t('about.sent.detail')}
        />
      </Rows>
      <Section
        title={t('about.sources.title')}
        hint={t('about.sources.reviewed')}
      >
        <Rows>
          {CREDITS.map(({ name, url }) => (
            <LinkRow
              key={name}
              title={t(`about.sources.${name}.title`)}
              detail={t(`about.sources.${name}.detail`)}
              trailingIcon={ExternalLink}
              onPress={() => openURL(url)}
            />
          ))}
        </Rows>
      </Section>
    </AppScreen>
  );
}

function Statement(text: RowTextProps) {
  return (
    <View className="flex-row py-3.5">
      <RowText {...text} />
    </View>
  );
}
