import { useEntitlementStore } from '@meercart/mobile/src/store/entitlement-store';
import { usePathname } from 'expo-router';
import { useEffect, useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import {
  readStoreMode,
  readSubscription,
  setStoreMode,
  setSubscribed,
  STORE_MODES,
  type StoreMode,
} from './local-billing';

/** Sets how the test store answers. It is a strip below the paywall, so it covers nothing. */
export function StorePanel() {
  return usePathname() === '/paywall' && <StoreControls />;
}

function StoreControls() {
  const [store, setStore] = useState<{ mode: StoreMode; premium: boolean }>();

  async function showStore() {
    setStore({ mode: await readStoreMode(), ...(await readSubscription()) });
  }
  // A purchase changes the store's records too.
  const { isPremium } = useEntitlementStore();
  useEffect(() => void showStore(), [isPremium]);

  return (
    <View role="toolbar" aria-label="Test store" style={styles.strip}>
      {STORE_MODES.map((mode) => (
        <Control
          key={mode}
          role="radio"
          name={mode}
          isOn={mode === store?.mode}
          onPress={() => void setStoreMode(mode).then(showStore)}
        />
      ))}
      <Control
        role="switch"
        name="subscribed"
        isOn={store?.premium === true}
        onPress={() => void setSubscribed(!store?.premium).then(showStore)}
      />
    </View>
  );
}

interface ControlProps {
  role: 'radio' | 'switch';
  name: string;
  isOn: boolean;
  onPress: () => void;
}

function Control({ name, isOn, ...press }: ControlProps) {
  return (
    <Pressable aria-checked={isOn} {...press}>
      <Text style={[styles.name, isOn && styles.on]}>{name}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    backgroundColor: 'indigo',
    paddingBottom: initialWindowMetrics?.insets.bottom ?? 0,
  },
  name: { color: 'white', fontSize: 12, padding: 6 },
  on: { color: 'indigo', backgroundColor: 'lavender' },
});
