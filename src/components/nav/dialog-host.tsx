import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { type Confirmation, type Dialogs, DialogsContext, type MenuOption } from '@/hooks/use-dialogs';
import { DOUBLE_TAP_INTERVAL_MS, useHasElapsed } from '@/hooks/use-has-elapsed';

import { Button, IconButton } from '../ui/button';
import { Icon } from '../ui/icon';
import { ItemRow } from '../ui/item-row';
import { Flexible, Row } from '../ui/layout';
import { Heading, Text } from '../ui/text';
import { Overlay } from './overlay';

function ConfirmationPanel(props: Confirmation & { onAnswer: (isConfirmed: boolean) => void }): ReactElement {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive, onAnswer } = props;
  // The second half of a double tap must not answer a question that has only just appeared.
  const isPastDoubleTap = useHasElapsed(DOUBLE_TAP_INTERVAL_MS, title);
  return (
    <Overlay label={title} position="center" onDismiss={() => onAnswer(false)}>
      <ScrollView contentContainerStyle={styles.confirmation}>
        <Heading variant="figure" isCentered>
          {title}
        </Heading>
        <Text color="neutral" isCentered style={styles.message}>
          {message}
        </Text>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isBusy={!isPastDoubleTap}
          onPress={() => onAnswer(true)}
        />
        <Button label={cancelLabel} variant="secondary" onPress={() => onAnswer(false)} />
      </ScrollView>
    </Overlay>
  );
}

function MenuPanel({
  title,
  options,
  onClose,
}: {
  title: string;
  options: MenuOption[];
  onClose: () => void;
}): ReactElement {
  return (
    <Overlay label={title} position="bottom" onDismiss={onClose}>
      <Row style={styles.menuHeader}>
        <Flexible>
          <Heading variant="figure" numberOfLines={2}>
            {title}
          </Heading>
        </Flexible>
        <IconButton label="Close" icon="close" onPress={onClose} />
      </Row>
      <ScrollView contentContainerStyle={styles.menu}>
        {options.map(({ label, caption, icon, isSelected, isDestructive, onSelect }, index) => (
          <ItemRow
            key={index}
            title={label}
            caption={caption}
            icon={icon}
            tone={isDestructive ? 'danger' : 'brand'}
            trailing={isSelected ? <Icon name="checkmark" color="brand" /> : null}
            onPress={() => {
              onClose();
              onSelect();
            }}
          />
        ))}
      </ScrollView>
    </Overlay>
  );
}

/** Shows one confirmation or one menu at a time, above the whole app. */
export function DialogHost({ children }: PropsWithChildren): ReactElement {
  const [panel, setPanel] = useState<ReactElement | null>(null);
  const [dialogs] = useState<Dialogs>(() => ({
    requestConfirmation: (confirmation) =>
      new Promise((resolve) => {
        function settleConfirmation(isConfirmed: boolean): void {
          setPanel(null);
          resolve(isConfirmed);
        }
        Keyboard.dismiss();
        setPanel(<ConfirmationPanel {...confirmation} onAnswer={settleConfirmation} />);
      }),
    showMenu(title, options) {
      Keyboard.dismiss();
      setPanel(
        <MenuPanel
          title={title}
          options={options.filter((option) => option !== false)}
          onClose={() => setPanel(null)}
        />,
      );
    },
  }));

  return (
    <DialogsContext value={dialogs}>
      <View style={styles.app} collapsable={false} importantForAccessibility={panel ? 'no-hide-descendants' : 'auto'}>
        {children}
      </View>
      {panel}
    </DialogsContext>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  confirmation: { padding: SPACING.xl, gap: SPACING.sm },
  message: { marginBottom: SPACING.sm },
  menuHeader: { paddingLeft: SPACING.lg, paddingRight: SPACING.xs, paddingTop: SPACING.md },
  menu: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
