export default function RequestDetailScreen() {
  return null;
}
