import close from '@iconify-icons/mdi/close';
import picture from '@iconify-icons/mdi/image-outline';
import paperclip from '@iconify-icons/mdi/paperclip';
import { useState } from 'react';
import { Platform, View } from 'react-native';
import { messageBody } from '../../../common/schemas/messages.js';
import { IconButton } from '../../components/Button';
import { Composer } from '../../components/Composer';
import { FieldError } from '../../components/form/Field';
import { Column, Row } from '../../components/Layout';
import { Hint } from '../../components/Text';
import { useAttachmentUpload } from '../../hooks/useAttachments';
import { queueMessage } from '../../stores/outboxStore';
import { makeStyles, radii, spacing } from '../../styles/theme';
import { FileTile } from './Attachment';
import { useMessageDraft } from './useMessageDraft';

function UploadProgress({ name, share, onCancel }) {
  const styles = useStyles();
  const percent = Math.round(share * 100);
  return (
    <Row>
      <Column gap="xs" grow>
        <Hint numberOfLines={1}>{`${percent}% · ${name}`}</Hint>
        <View role="progressbar" aria-label="Upload" aria-valuenow={percent} style={styles.track}>
          <View style={[styles.progress, { width: `${percent}%` }]} />
        </View>
      </Column>
      <IconButton icon={close} label="Cancel the upload" onPress={onCancel} />
    </Row>
  );
}

/** Writes to a person. Without a `conversationId` it writes a request, which takes no file. */
export function MessageComposer({ personId, conversationId }) {
  const styles = useStyles();
  const { draft, change, clear } = useMessageDraft(personId);
  const upload = useAttachmentUpload(conversationId, (attachment) => change({ attachment }));
  const [passedOver, setPassedOver] = useState(null);
  const uploadError = upload.error === passedOver ? null : upload.error;
  const { data: body, error } = messageBody.safeParse(draft.body);
  const canSend = Boolean(body || draft.attachment) && !error && !upload.sending;

  function send() {
    queueMessage({ personId, conversationId, body, attachment: draft.attachment });
    clear();
    setPassedOver(upload.error);
  }

  return (
    <>
      {upload.sending && <UploadProgress {...upload.sending} onCancel={upload.cancel} />}
      {draft.attachment && (
        <FileTile attachment={draft.attachment}>
          <IconButton
            icon={close}
            label="Remove the file"
            onPress={() => change({ attachment: null })}
          />
        </FileTile>
      )}
      <FieldError message={(error?.issues[0] ?? uploadError)?.message} />
      <Row style={styles.line}>
        {conversationId && !draft.attachment && !upload.sending && (
          <Row gap="none" style={styles.pickers}>
            <IconButton icon={paperclip} label="Attach a file" onPress={() => upload.run('file')} />
            {/* A browser's one picker offers photos too. */}
            {Platform.OS !== 'web' && (
              <IconButton
                icon={picture}
                label="Attach a photo"
                onPress={() => upload.run('photo')}
              />
            )}
          </Row>
        )}
        <Column grow>
          <Composer
            label="Message"
            placeholder="Write a message"
            value={draft.body}
            isInvalid={Boolean(error)}
            canSend={canSend}
            onChangeText={(text) => change({ body: text })}
            onSend={send}
          />
        </Column>
      </Row>
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  line: { alignItems: 'flex-end' },
  pickers: { marginHorizontal: -spacing.sm },
  track: { overflow: 'hidden', borderRadius: radii.sm, backgroundColor: colors.border },
  progress: { height: 6, backgroundColor: colors.primary },
}));
