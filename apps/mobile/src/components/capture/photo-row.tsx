import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import type { LabelPhoto } from '../../lib/label-capture';
import { PhotoViewer } from '../result/photo-viewer';
import { AppText } from '../ui/app-text';
import { IconButton } from '../ui/icon-button';
import { LiveText } from '../ui/live-text';
import { Sheet } from '../ui/sheet';
import { Tappable } from '../ui/tappable';

interface PhotoRowProps {
  photo: LabelPhoto;
  number: number;
  onRemove: () => void;
}

export function PhotoRow({ photo, number, onRemove }: PhotoRowProps) {
  const { t } = useTranslation();
  const [shown, setShown] = useState<'photo' | 'text'>();
  const { uri, state, text } = photo;
  const close = () => setShown(undefined);
  const title = (
    <AppText variant="strong">{t('capture.photos.photo', { number })}</AppText>
  );

  return (
    <View className="flex-row items-center gap-3">
      <Tappable
        label={t('capture.photos.enlarge', { number })}
        onPress={() => setShown('photo')}
        className="h-14 w-14 overflow-hidden rounded-control border border-divider bg-soft"
      >
        <Image
          accessibilityIgnoresInvertColors
          source={{ uri }}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      </Tappable>
      {state === 'read' || state === 'patchy' ? (
        <Tappable
          label={t('capture.photos.seeAllOf', { number })}
          onPress={() => setShown('text')}
          className="flex-1"
        >
          {title}
          <AppText variant="detail" tone="muted" className="underline">
            {t('capture.photos.seeAll')}
          </AppText>
        </Tappable>
      ) : (
        <View className="flex-1">
          {title}
          <LiveText
            variant="detail"
            tone={state === 'reading' ? 'muted' : 'conflict'}
          >
            {t(`capture.photos.states.${state}`)}
          </LiveText>
        </View>
      )}
      <IconButton
        variant="plain"
        icon={X}
        label={t('capture.photos.remove', { number })}
        onPress={onRemove}
      />

      {shown === 'photo' && (
        <PhotoViewer
          uri={uri}
          name={t('capture.photos.subject')}
          onClose={close}
        />
      )}
      {shown === 'text' && (
        <Sheet title={t('capture.photos.allTitle')} onClose={close}>
          <AppText variant="detail" tone="muted">
            {t('capture.photos.allHint')}
          </AppText>
          <AppText selectable>{text}</AppText>
        </Sheet>
      )}
    </View>
  );
}
