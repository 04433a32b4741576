import accountSearch from '@iconify-icons/mdi/account-search-outline';
import radioOff from '@iconify-icons/mdi/radiobox-blank';
import radioOn from '@iconify-icons/mdi/radiobox-marked';
import scales from '@iconify-icons/mdi/scale-balance';
import { accountChangesSchema } from '../../../common/schemas/accounts.js';
import { ListCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { Heading, Hint, Text } from '../../components/Text';
import { Field } from '../../components/form/Field';
import { SubmitButton } from '../../components/form/SubmitButton';
import { saveAccount } from '../../hooks/useAccount';
import { useForm } from '../../hooks/useForm';
import { SetupActions } from './SignOut';

const ROLES = [
  {
    role: 'client',
    label: 'Client',
    icon: accountSearch,
    hint: 'I need legal help and want to find and book a consultation.',
  },
  {
    role: 'lawyer',
    label: 'Lawyer',
    icon: scales,
    hint: 'I am licensed to practise and want to offer consultations.',
  },
];

function RoleChoice({ value, onChange }) {
  return (
    <Column role="radiogroup" aria-label="Role">
      {ROLES.map(({ role, label, icon, hint }) => (
        <ListCard
          key={role}
          role="radio"
          aria-checked={role === value}
          onPress={() => onChange(role)}
        >
          <Row gap="md">
            <Icon icon={icon} size={40} tone="gold" />
            <Column gap="xs" grow>
              <Text variant="subheading">{label}</Text>
              <Hint>{hint}</Hint>
            </Column>
            <Icon icon={role === value ? radioOn : radioOff} size={24} tone="primary" />
          </Row>
        </ListCard>
      ))}
    </Column>
  );
}

export function RoleScreen() {
  const form = useForm({
    schema: accountChangesSchema,
    defaults: { role: null },
    onSubmit: saveAccount,
  });
  return (
    <Screen
      title="Welcome"
      actions={<SetupActions />}
      footer={<SubmitButton form={form} label="Continue" />}
    >
      <Column gap="xs">
        <Heading variant="heading">How will you use Counselhall?</Heading>
        <Text tone="secondary">You choose once for this e-mail address.</Text>
      </Column>
      <Field form={form} name="role">
        {({ value, onChange }) => <RoleChoice value={value} onChange={onChange} />}
      </Field>
    </Screen>
  );
}
