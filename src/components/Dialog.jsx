import { ScrollView, View } from 'react-native';
import { Button } from './Button';
import { Heading, Label } from './Label';
import { Overlay } from './Overlay';
import { Medallion } from './Tile';

/** A question with two answers. The system's own alert is absent in a browser. */
export const Dialog = ({
  icon,
  title,
  text,
  isDanger,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}) => (
  <Overlay name={title} onClose={onCancel} className="justify-center px-4 pb-4">
    <View className="w-full max-w-[340px] shrink rounded-3xl bg-card">
      <ScrollView contentContainerClassName="gap-2 p-5">
        <Medallion icon={icon} isDanger={isDanger} />
        <Heading size="header" className="mt-1 text-center">
          {title}
        </Heading>
        <Label tone="soft" className="mb-3 text-center">
          {text}
        </Label>
        <Button label={cancelLabel} kind="neutral" onPress={onCancel} />
        <Button
          label={confirmLabel}
          kind={isDanger ? 'danger' : 'primary'}
          onPress={onConfirm}
        />
      </ScrollView>
    </View>
  </Overlay>
);
