import { type ReactElement, startTransition, useState } from 'react';

import { IconButton } from './button';
import { Icon } from './icon';
import { TextField } from './text-field';

/** Holds its own text, so that a keystroke is shown before the list around it renders again. */
export function SearchField({ label, onSearch }: { label: string; onSearch: (text: string) => void }): ReactElement {
  const [text, setText] = useState('');
  function changeText(newText: string): void {
    setText(newText);
    startTransition(() => onSearch(newText.trim()));
  }
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      value={text}
      onChangeText={changeText}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      leading={<Icon name="search" />}
      trailing={text !== '' && <IconButton label="Clear search" icon="close" onPress={() => changeText('')} />}
    />
  );
}
