export default function VerifyCodeScreen() {
  return null;
}
