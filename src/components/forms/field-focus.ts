import type { TextInput } from 'react-native';

// React Hook Form's own `setFocus` waits for a timer, and a quick keystroke meanwhile lands in the previous size.

const inputsByControl = new WeakMap<object, Record<string, TextInput | null>>();

export function registerInput(control: object, name: string, input: TextInput | null): void {
  inputsByControl.set(control, { ...inputsByControl.get(control), [name]: input });
}

export function focusField(control: object, name: string): void {
  inputsByControl.get(control)?.[name]?.focus();
}
