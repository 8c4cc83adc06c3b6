import { Children } from 'react';
import { View } from 'react-native';
import { useAppearance } from '../context/AppearanceContext';
import { Card } from './Card';
import { Icon } from './Icon';
import { CapsLabel, Hint, Label } from './Label';
import { Tile } from './Tile';
import { Touchable } from './Touchable';

const ROW = 'flex-row items-center gap-3 px-4 py-3';

export const Section = ({ title, children }) => (
  <View className="gap-2">
    {title && (
      <CapsLabel role="heading" aria-level={2} className="px-1">
        {title}
      </CapsLabel>
    )}
    {children}
  </View>
);

/** A card of rows with lines between them. */
export const RowGroup = ({ title, children }) => (
  <Section title={title}>
    <Card>
      {Children.toArray(children).map((row, index) => (
        <View
          key={row.key}
          className={index > 0 ? 'border-t border-divider' : 'border-t-0'}
        >
          {row}
        </View>
      ))}
    </Card>
  </Section>
);

/**
 * A title with an optional line under it. With `onPress` the row is a control;
 * with `action` it holds a button, which goes under large text.
 */
export const Row = ({
  icon,
  emoji,
  title,
  detail,
  end,
  action,
  ...control
}) => {
  const { isLargeText } = useAppearance();
  const content = (
    <>
      {(icon || emoji) && <Tile icon={icon} emoji={emoji} />}
      <View className="flex-1">
        <Label weight="medium">{title}</Label>
        {detail && <Hint>{detail}</Hint>}
        {isLargeText && action && (
          <View className="items-start pt-2">{action}</View>
        )}
      </View>
      {!isLargeText && action}
      {end}
    </>
  );
  if (!control.onPress) return <View className={ROW}>{content}</View>;
  const name = detail ? `${title}, ${detail}` : title;
  return (
    <Touchable name={name} className={ROW} {...control}>
      {content}
    </Touchable>
  );
};

export const LinkRow = props => (
  <Row end={<Icon name="forward" tone="soft" size={13} />} {...props} />
);

export const ChoiceMark = ({ isRadio, checked }) => (
  <View
    className={`h-6 w-6 items-center justify-center border-2 ${isRadio ? 'rounded-full' : 'rounded-md'} ${checked ? 'border-accent bg-accent' : 'border-soft bg-transparent'}`}
  >
    {checked && <Icon name="check" tone="onAccent" size={12} />}
  </View>
);

/** A checkbox, or with `isRadio` one choice of several. */
export const ChoiceRow = ({ isRadio, checked, ...props }) => (
  <Row
    role={isRadio ? 'radio' : 'checkbox'}
    checked={checked}
    end={<ChoiceMark isRadio={isRadio} checked={checked} />}
    {...props}
  />
);

export const SwitchRow = ({ checked, ...props }) => (
  <Row
    role="switch"
    checked={checked}
    end={
      <View
        className={`w-12 rounded-full p-1 ${checked ? 'items-end bg-accent' : 'items-start bg-soft'}`}
      >
        <View className="h-5 w-5 rounded-full bg-card" />
      </View>
    }
    {...props}
  />
);
