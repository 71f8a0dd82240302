import type { Services } from '../services/services';

type Props = { services: Services };

export default function App(_props: Props) {
  return null;
}
