import download from '@iconify-icons/mdi/download';
import filePdf from '@iconify-icons/mdi/file-pdf-box';
import picture from '@iconify-icons/mdi/image-outline';
import { Image } from 'expo-image';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAction } from '../../hooks/useAction';
import {
  readAttachment,
  saveAttachment,
  signAttachment,
  useAttachmentLinks,
} from '../../hooks/useAttachments';
import { serverAddress } from '../../hooks/useServerData';
import { makeStyles, radii, spacing, useColors } from '../../styles/theme';
import { PictureViewer } from './PictureViewer';
import { describeFile, isPicture } from './wording';

function Thumbnail({ attachment, size }) {
  const styles = useStyles();
  const links = useAttachmentLinks(attachment).data;
  return (
    <View style={[styles.thumbnail, { width: size }]}>
      <Icon icon={picture} size={32} tone="outline" />
      {links && (
        <Image
          source={serverAddress(links.thumbnailUrl)}
          cachePolicy="memory"
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

/** A file's name, kind and size, with `children` at the end of the line. */
export function FileTile({ attachment, children }) {
  const styles = useStyles();
  return (
    <Row style={[styles.ground, styles.tile]}>
      {isPicture(attachment) ? (
        <Thumbnail attachment={attachment} size={40} />
      ) : (
        <Icon icon={filePdf} size={36} tone="error" />
      )}
      <Column gap="none" style={styles.fileName}>
        <Text variant="label" numberOfLines={2}>
          {attachment.name}
        </Text>
        <Text variant="caption">{describeFile(attachment)}</Text>
      </Column>
      {children}
    </Row>
  );
}

function SentPicture({ attachment }) {
  const [url, setUrl] = useState(null);
  const view = useAction(async () => setUrl(await signAttachment(attachment)));
  return (
    <>
      <Touchable aria-label={`View ${attachment.name}`} onPress={view.run}>
        <Thumbnail attachment={attachment} size={220} />
      </Touchable>
      {url && <PictureViewer attachment={attachment} url={url} onClose={() => setUrl(null)} />}
    </>
  );
}

function PdfToRead({ attachment }) {
  const styles = useStyles();
  const read = useAction(() => readAttachment(attachment));
  const save = useAction(() => saveAttachment(attachment));
  return (
    <Row gap="none" style={styles.ground}>
      <Touchable onPress={read.run} style={styles.fileName}>
        <FileTile attachment={attachment} />
      </Touchable>
      <IconButton icon={download} label={`Download ${attachment.name}`} onPress={save.run} />
    </Row>
  );
}

function PdfToSave({ attachment }) {
  const { text } = useColors();
  const save = useAction(() => saveAttachment(attachment));
  return (
    <Touchable onPress={save.run}>
      <FileTile attachment={attachment}>
        <View role="img" aria-label="Download">
          {save.isBusy ? <ActivityIndicator color={text} aria-hidden /> : <Icon icon={download} />}
        </View>
      </FileTile>
    </Touchable>
  );
}

const SentPdf = readAttachment ? PdfToRead : PdfToSave;

export function Attachment({ attachment }) {
  const Sent = isPicture(attachment) ? SentPicture : SentPdf;
  return (
    <View style={useStyles().sent}>
      <Sent attachment={attachment} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  sent: { marginVertical: spacing.xs },
  ground: { borderRadius: radii.md, backgroundColor: colors.alternate },
  tile: { padding: spacing.sm },
  fileName: { flexGrow: 1, flexShrink: 1 },
  thumbnail: {
    maxWidth: '100%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.md,
    backgroundColor: colors.alternate,
  },
}));
