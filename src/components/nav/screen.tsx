import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { forwardRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { SPACING } from '@/constants/theme';

import { RowGroupCell } from '../ui/card';
import { Column } from '../ui/layout';
import { ScreenFrame, type ScreenFrameProps } from './screen-frame';

/** Room under the focused field for its echo, its error and the fraction keys. */
const KEYBOARD_CLEARANCE = 170;
const DRAW_DISTANCE = 150;
/** Rows are short, so the first screenful is drawn in one layout pass instead of two rows at a time. */
const ROW_DRAWING = { initialDrawBatchSize: 10 };
const FLOATING_BUTTON_CLEARANCE = 96;

const FormScrollView = forwardRef<KeyboardAwareScrollViewRef, ScrollViewProps>(function FormScrollView(props, ref) {
  return (
    <KeyboardAwareScrollView
      {...props}
      ref={ref}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
    />
  );
});

interface FormAware {
  /** Keeps the focused field and its error above the keyboard. It makes a screen slower to open. */
  hasFields?: boolean;
}

export function Screen({ hasFields, children, ...frame }: ScreenFrameProps & FormAware): ReactElement {
  const Scroller = hasFields ? FormScrollView : ScrollView;
  return (
    <ScreenFrame {...frame}>
      <Scroller tabIndex={0} contentContainerStyle={styles.content}>
        <Column gap="lg">{children}</Column>
      </Scroller>
    </ScreenFrame>
  );
}

interface VirtualListProps<Item>
  extends FormAware, Pick<FlashListProps<Item>, 'keyExtractor' | 'getItemType' | 'onEndReached' | 'overrideProps'> {
  items: readonly Item[];
  renderItem: (item: Item, index: number) => ReactElement;
  header?: ReactNode;
  trailer?: ReactNode;
}

/** The scrolling body of a `ScreenFrame` whose content has no upper bound. */
export function VirtualList<Item>({
  items,
  renderItem,
  header,
  trailer,
  hasFields,
  ...props
}: VirtualListProps<Item>): ReactElement {
  return (
    <FlashList
      {...props}
      data={items}
      renderItem={({ item, index }) => renderItem(item, index)}
      renderScrollComponent={hasFields ? FormScrollView : undefined}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      drawDistance={DRAW_DISTANCE}
      // Anchoring would keep a newly added first row scrolled out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        header ? (
          <Column gap="lg" style={styles.spaced}>
            {header}
          </Column>
        ) : null
      }
      ListFooterComponent={
        trailer ? (
          <Column gap="lg" style={styles.trailer}>
            {trailer}
          </Column>
        ) : null
      }
    />
  );
}

/** A `VirtualList` whose rows form one card. */
export function VirtualRowGroup<Item>({ renderItem, ...props }: VirtualListProps<Item>): ReactElement {
  const lastIndex = props.items.length - 1;
  return (
    <VirtualList
      {...props}
      overrideProps={ROW_DRAWING}
      renderItem={(item, index) => (
        <RowGroupCell isFirst={index === 0} isLast={index === lastIndex}>
          {renderItem(item, index)}
        </RowGroupCell>
      )}
    />
  );
}

/** A `VirtualList` whose items are cards of their own. */
export function VirtualCardList<Item>({ renderItem, ...props }: VirtualListProps<Item>): ReactElement {
  return (
    <VirtualList
      {...props}
      renderItem={(item, index) => <Column style={styles.spaced}>{renderItem(item, index)}</Column>}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  spaced: { paddingBottom: SPACING.md },
  trailer: { paddingTop: SPACING.sm },
});
