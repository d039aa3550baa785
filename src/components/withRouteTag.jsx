import { useTag } from '../context/StoreContext';
import Screen from './Screen';

/**
 * Passes the tag named by the route's `tagId` to `TagScreen`. Renders only the
 * background while the screen of a deleted tag closes.
 */
export function withRouteTag(TagScreen) {
  return function RouteTagScreen({ route, navigation }) {
    const tag = useTag(route.params.tagId);
    return tag ? (
      <TagScreen key={tag.id} tag={tag} navigation={navigation} />
    ) : (
      <Screen />
    );
  };
}
