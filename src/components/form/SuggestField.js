import { useState } from 'react';
import { useSuggestions } from '../../hooks/useSuggestions';
import { Chip } from '../Chip';
import { Input } from '../Input';
import { Row } from '../Layout';
import { Field } from './Field';

function SuggestInput({ source, value, onChangeText, ...props }) {
  // Suggestions outlast the input's focus: closing them would move whatever is being tapped.
  const [isTyping, setIsTyping] = useState(false);
  const suggestions = useSuggestions(source, value, isTyping && value.trim() !== '');
  function change(text, isTyped) {
    setIsTyping(isTyped);
    onChangeText(text);
  }
  return (
    <>
      <Input
        value={value}
        onChangeText={(text) => change(text, true)}
        autoCorrect={false}
        autoComplete="off"
        {...props}
      />
      {suggestions.length > 0 && (
        <Row wrap role="group" aria-label="Suggestions">
          {suggestions.map((text) => (
            <Chip key={text} label={text} onPress={() => change(text, false)} />
          ))}
        </Row>
      )}
    </>
  );
}

/** Free text with completions from `source`: a list, or the path of an API search. */
export function SuggestField({ form, name, label, hint, ...props }) {
  return (
    <Field {...{ form, name, label, hint }}>
      {({ inputProps }) => <SuggestInput {...inputProps} {...props} />}
    </Field>
  );
}
