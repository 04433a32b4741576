import { useLinkTo } from '@react-navigation/native';
import { Linking, Text, View } from 'react-native';
import MarkdownDisplay, { MarkdownIt } from 'react-native-markdown-display';
import { Hint } from '../../../components/Text';
import { makeStyles, radii, scaled, spacing, type } from '../../../styles/theme';
import { showError } from '../../../utils/toast';

// HTML stays text, and so does any other kind of link. The library's own parser is not used
// because it turns 501(c)(3) into 501©(3).
const parser = Object.assign(new MarkdownIt(), {
  validateLink: (address) => /^(https?:\/\/|mailto:|tel:|\/[a-z])/i.test(address),
});

function Link({ href, style, children }) {
  const linkTo = useLinkTo();
  function follow(event) {
    event?.preventDefault();
    if (href.startsWith('/')) linkTo(href);
    else Linking.openURL(href).catch(showError);
  }
  return (
    <Text role="link" href={href} onPress={follow} style={style}>
      {children}
    </Text>
  );
}

const link = ({ key, attributes }, children, parents, styles) => (
  <Link key={key} href={attributes.href} style={styles.link}>
    {children}
  </Link>
);

// The screen's name and the article's title take levels 1 and 2.
const heading = ({ key, type: name }, children) => (
  <View
    key={key}
    role="heading"
    aria-level={Math.max(3, Number(name.at(-1)) + 1)}
    accessible
    style={{ marginTop: spacing.sm }}
  >
    {children}
  </View>
);

const RULES = {
  ...Object.fromEntries([1, 2, 3, 4, 5, 6].map((level) => [`heading${level}`, heading])),
  link,
  blocklink: link,
  // Loading an image would tell its host who reads about what.
  image: ({ key, attributes }) => (
    <Hint key={key}>{`[Image: ${attributes.alt || 'not shown'}]`}</Hint>
  ),
  softbreak: ({ key }) => <Text key={key}> </Text>,
};

export default function Markdown({ children }) {
  return (
    <MarkdownDisplay markdownit={parser} rules={RULES} style={useStyles()}>
      {children}
    </MarkdownDisplay>
  );
}

const useStyles = makeStyles((colors) => {
  const code = { ...type.small, borderColor: colors.border, backgroundColor: colors.alternate };
  const list = { gap: 6 };
  return {
    body: { ...type.body, lineHeight: scaled(25), gap: 12, color: colors.text },
    paragraph: { marginTop: 0, marginBottom: 0 },
    heading1: type.heading,
    heading2: type.heading,
    heading3: type.subheading,
    heading4: type.strong,
    heading5: type.strong,
    heading6: type.strong,
    link: { color: colors.info },
    bullet_list: list,
    ordered_list: list,
    blockquote: {
      gap: spacing.sm,
      marginLeft: 0,
      paddingHorizontal: spacing.md,
      paddingVertical: 12,
      borderRadius: radii.sm,
      borderColor: colors.outline,
      backgroundColor: colors.alternate,
    },
    code_inline: { ...code, padding: 2 },
    code_block: code,
    fence: code,
    hr: { backgroundColor: colors.border },
    table: { ...type.small, borderBottomWidth: 0, borderColor: colors.border },
    thead: { fontWeight: '600', backgroundColor: colors.alternate },
    tr: { borderColor: colors.border },
    th: { padding: spacing.sm },
    td: { padding: spacing.sm },
  };
});
