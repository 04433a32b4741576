import bookshelf from '@iconify-icons/mdi/bookshelf';
import chat from '@iconify-icons/mdi/chat-processing-outline';
import folder from '@iconify-icons/mdi/folder-outline';
import textCheck from '@iconify-icons/mdi/text-box-check-outline';
import { Card, ListCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { LawyerStanding } from '../../components/LawyerStanding';
import { Column, Row } from '../../components/Layout';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Heading, Hint, Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useUser } from '../../hooks/useAccount';
import { sessionPath, useAssistantSessions } from '../../hooks/useAssistant';
import { useIsOpenBeside } from '../../hooks/useIsOpenBeside';
import { makeStyles, radii, scaled, softShadow, spacing } from '../../styles/theme';
import { formatAgo } from '../../utils/dates';
import { TurnsLeft } from './TurnsLeft';
import { MODES } from './modes';

const TOOLS = [
  { label: 'Library', icon: bookshelf, to: '/library' },
  { label: 'Cite check', icon: textCheck, to: '/cite-check' },
  { label: 'Documents', icon: folder, to: '/documents' },
];

function Tile({ label, icon, to, isMain = false }) {
  const styles = useStyles();
  const tone = isMain ? 'onPrimary' : 'text';
  const isOpen = useIsOpenBeside(to);
  return (
    <Touchable
      to={to}
      aria-current={isOpen ? 'page' : undefined}
      style={[styles.tile, isMain && styles.mainTile, isOpen && styles.openTile]}
    >
      <Icon icon={icon} size={24} tone={tone} />
      <Text variant="label" tone={tone} center>
        {label}
      </Text>
    </Touchable>
  );
}

function SessionCard({ session }) {
  const { label, icon } = MODES[session.mode];
  return (
    <ListCard to={sessionPath(session.id)}>
      <Row gap="md">
        <Icon icon={icon} size={24} tone="secondary" />
        <Column gap="none" grow>
          <Text variant="strong" numberOfLines={2}>
            {session.title}
          </Text>
          <Hint>{`${label} · ${formatAgo(session.updatedAt)}`}</Hint>
        </Column>
      </Row>
    </ListCard>
  );
}

function Sessions() {
  const header = (
    <>
      <LawyerStanding />
      <Row wrap role="group" aria-label="Start a session">
        {Object.entries(MODES).map(([mode, { label, icon }]) => (
          <Tile key={mode} label={label} icon={icon} to={`/assistant/${mode}`} isMain />
        ))}
      </Row>
      <Row wrap role="group" aria-label="Tools">
        {TOOLS.map((tool) => (
          <Tile key={tool.to} {...tool} />
        ))}
      </Row>
      <Row spread wrap>
        <Heading>Sessions</Heading>
        <TurnsLeft />
      </Row>
    </>
  );
  return (
    <PagedList
      query={useAssistantSessions()}
      header={header}
      renderItem={(session) => <SessionCard session={session} />}
      empty={{
        icon: chat,
        title: 'No sessions yet',
        hint: 'Choose Research, Review or Draft to start one.',
      }}
    />
  );
}

function Preview() {
  return (
    <>
      <LawyerStanding />
      <Card title="For verified lawyers" hint="The assistant opens once your profile is verified.">
        {Object.values(MODES).map(({ label, icon, hint }) => (
          <Row key={label} top gap="md">
            <Icon icon={icon} size={24} />
            <Column gap="none" grow>
              <Text variant="strong">{label}</Text>
              <Hint>{hint}</Hint>
            </Column>
          </Row>
        ))}
      </Card>
    </>
  );
}

export function AssistantScreen() {
  const isVerified = useUser().lawyerProfile.status === 'verified';
  return (
    <Screen title="Assistant" scrolls={!isVerified}>
      {isVerified ? <Sessions /> : <Preview />}
    </Screen>
  );
}

const useStyles = makeStyles((colors) => ({
  tile: {
    ...softShadow,
    flex: 1,
    minWidth: scaled(80),
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: 12,
    borderRadius: radii.lg,
    backgroundColor: colors.card,
  },
  openTile: { boxShadow: `0 0 0 2px ${colors.page}, 0 0 0 4px ${colors.primary}` },
  mainTile: { backgroundColor: colors.primary },
}));
