import { Avatar } from './Avatar';
import { Column, Row } from './Layout';
import { Heading, Text } from './Text';

/** A photo beside a name, with `children` under the name. `isLarge` heads a screen with it. */
export function Person({ name, photoUrl, isLarge = false, children }) {
  return (
    <Row gap="md">
      <Avatar name={name} photoUrl={photoUrl} size={isLarge ? 72 : 56} />
      <Column gap="xs" grow>
        {isLarge ? (
          <Heading variant="heading">{name}</Heading>
        ) : (
          <Text variant="strong">{name}</Text>
        )}
        {children}
      </Column>
    </Row>
  );
}
