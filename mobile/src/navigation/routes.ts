import type {
  ForeignCurrency,
  PaymentRequest,
  Price,
  RateKey,
  RateType,
  RequestDetails,
} from '@morocota/core';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type CalculatorPrefill = {
  amount: number;
  direction: 'toBs' | 'fromBs';
  currency: ForeignCurrency;
  rateType: RateType | 'CUSTOM';
  customRate?: number;
};

export type RequestPrefill = Price &
  Partial<RequestDetails> & {
    /** ID to save under, so that an assistant draft becomes one request at most. */
    requestId?: string;
    /** Bs amount from which `amount` was converted and rounded. */
    sourceAmountBs?: number;
  };

export type TabRoutes = {
  Rates: undefined;
  Calculator: { prefill: CalculatorPrefill } | undefined;
  Requests: undefined;
  Assistant: undefined;
};

export type StackRoutes = {
  SignIn: undefined;
  VerifyCode: { email: string };
  Privacy: undefined;
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  History: { rateKey: RateKey };
  NewRequest: { prefill: RequestPrefill } | undefined;
  EditRequest: { requestId: string };
  RequestDetail: { requestId: string };
  /** Sends `requestsToSend` once saved; an empty list shares only the details. */
  PaymentProfile: { requestsToSend: PaymentRequest[] } | undefined;
  Alerts: { shouldRequestPermission: boolean } | undefined;
  Profile: undefined;
  DeleteAccount: undefined;
};

export type StackScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  NativeStackScreenProps<StackRoutes>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
