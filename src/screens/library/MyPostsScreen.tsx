import { Screen } from '../../components/Screen';

export function MyPostsScreen() {
  return <Screen>{null}</Screen>;
}
