import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowText } from '../ui/row-text';
import { Rows } from '../ui/rows';

const FACTS = [
  { fact: 'syncs', icon: RefreshCw },
  { fact: 'stays', icon: Smartphone },
  { fact: 'asks', icon: ShieldAlert },
] as const;

export function SyncFacts() {
  const { t } = useTranslation();
  return (
    <Rows>
      {FACTS.map(({ fact, icon }) => (
        <View key={fact} className="flex-row items-center gap-3 py-3.5">
          <RowText
            icon={icon}
            title={t(`account.${fact}.title`)}
            detail={t(`account.${fact}.detail`)}
          />
        </View>
      ))}
    </Rows>
  );
}
