export function useAlertDelivery(): void {}
