export default function PaymentProfileScreen() {
  return null;
}
