import { View } from 'react-native';
import { Card } from './Card';
import { Heading, Label } from './Label';
import { Medallion } from './Tile';

/** One large card that is all a screen has to say, with its buttons. */
export const MessageCard = ({ icon, title, text, level, children }) => (
  <Card isLarge className="gap-2">
    <Medallion icon={icon} size={96} />
    <Heading size="header" level={level} className="mt-2 text-center">
      {title}
    </Heading>
    <Label tone="soft" className="text-center">
      {text}
    </Label>
    {children && <View className="mt-3 gap-3">{children}</View>}
  </Card>
);
