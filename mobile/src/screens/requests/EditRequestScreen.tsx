export default function EditRequestScreen() {
  return null;
}
