import close from '@iconify-icons/mdi/close';
import download from '@iconify-icons/mdi/download';
import { Image } from 'expo-image';
import { useState } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ErrorBanner } from '../../components/Banner';
import { HeaderButton } from '../../components/Button';
import { Loading } from '../../components/EmptyState';
import { Row } from '../../components/Layout';
import { Heading } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { saveAttachment } from '../../hooks/useAttachments';
import { serverAddress } from '../../hooks/useServerData';
import { makeStyles, spacing } from '../../styles/theme';

const NOT_LOADED = { message: "The picture didn't load. Close it and try again." };

export function PictureViewer({ attachment, url, onClose }) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const [stage, setStage] = useState('loading');
  const save = useAction(() => saveAttachment(attachment), { showsOwnError: true });
  return (
    <Modal statusBarTranslucent aria-label={attachment.name} onRequestClose={onClose}>
      <View style={[styles.viewer, { paddingTop: top, paddingBottom: bottom }]}>
        <Row gap="xs" style={styles.bar}>
          <HeaderButton icon={close} label="Close" onPress={onClose} />
          <Heading variant="strong" tone="onHeader" numberOfLines={1} style={styles.fill}>
            {attachment.name}
          </Heading>
          <HeaderButton icon={download} label="Download" onPress={save.run} />
        </Row>
        <ErrorBanner error={stage === 'failed' ? NOT_LOADED : save.error} />
        <ScrollView maximumZoomScale={5} contentContainerStyle={styles.fill}>
          {stage === 'loading' && <Loading />}
          <Image
            source={serverAddress(url)}
            cachePolicy="none"
            contentFit="contain"
            accessibilityLabel={attachment.name}
            onLoad={() => setStage('shown')}
            onError={() => setStage('failed')}
            style={StyleSheet.absoluteFill}
          />
        </ScrollView>
      </View>
    </Modal>
  );
}

const useStyles = makeStyles((colors) => ({
  viewer: { flex: 1, backgroundColor: colors.tabBar },
  bar: { padding: spacing.sm },
  fill: { flex: 1 },
}));
