import type { BottomTabBarProps } from 'expo-router/js-tabs';
import Bookmark from 'lucide-react-native/icons/bookmark';
import History from 'lucide-react-native/icons/history';
import House from 'lucide-react-native/icons/house';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppIcon } from '../ui/app-icon';
import { AppText } from '../ui/app-text';
import { Tappable } from '../ui/tappable';
import { useIsCramped } from '../ui/use-is-cramped';

const TABS = [
  { route: 'index', title: 'shell.tabs.home', icon: House },
  { route: 'search', title: 'shell.tabs.search', icon: Search },
  { route: 'history', title: 'shell.tabs.history', icon: History },
  { route: 'saved', title: 'shell.tabs.saved', icon: Bookmark },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const current = state.routes[state.index]?.name;
  const width = useIsCramped() ? 'shrink grow' : 'flex-1';
  return (
    <View
      className="border-t border-divider bg-canvas"
      style={{ paddingBottom: insets.bottom }}
    >
      <View
        role="tablist"
        className="w-full max-w-content flex-row self-center"
      >
        {TABS.map(({ route, title, icon }) => (
          <Tappable
            key={route}
            role="tab"
            label={t(title)}
            aria-selected={route === current}
            onPress={() => navigation.navigate(route)}
            className={`items-center gap-0.5 py-2 ${width}`}
          >
            <View
              className={`rounded-full px-4 py-1.5 ${route === current ? 'bg-soft' : 'bg-canvas'}`}
            >
              <AppIcon icon={icon} />
            </View>
            <AppText variant="caption" numberOfLines={1} adjustsFontSizeToFit>
              {t(title)}
            </AppText>
          </Tappable>
        ))}
      </View>
    </View>
  );
}
