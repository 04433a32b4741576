import download from '@iconify-icons/mdi/download-outline';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useUser } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { downloadMyData } from '../../hooks/useLeaving';

const CONTENTS = {
  client: 'appointments, conversations and their files, saved lawyers, reviews',
  lawyer:
    'availability, appointments, fees and payouts, conversations and their files, documents, assistant sessions, reviews',
  moderator: 'settings',
};

export function DownloadDataButton(props) {
  const saving = useAction(downloadMyData);
  return (
    <Button
      icon={download}
      label="Download my data"
      needsNetwork
      isBusy={saving.isBusy}
      onPress={saving.run}
      {...props}
    />
  );
}

export function DownloadDataScreen() {
  return (
    <Screen title="Your data" footer={<DownloadDataButton />}>
      <Card title="A copy of everything that is yours">
        <Text>{`You get one ZIP file with your profile, ${CONTENTS[useUser().role]}, notifications and all that you wrote in the community.`}</Text>
      </Card>
      <Banner
        tone="warning"
        title="Keep it somewhere safe"
        message="The file is not encrypted, so anyone who has it can read it."
      />
    </Screen>
  );
}
