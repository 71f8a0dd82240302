export default function NewRequestScreen() {
  return null;
}
