import Banner from '../common/Banner';

type Props = { message: string | null };

export default function SaveErrorBanner({ message }: Props) {
  return message === null ? null : <Banner tone="error" message={message} />;
}
