import { Children, Fragment } from 'react';
import { View } from 'react-native';
import Card from './Card';

/** A card with a divider between its children. */
const RowGroup = ({ children, ...cardProps }) => (
  <Card {...cardProps}>
    <View className="overflow-hidden rounded-card">
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View className="h-px bg-divider" />}
          {row}
        </Fragment>
      ))}
    </View>
  </Card>
);

export default RowGroup;
