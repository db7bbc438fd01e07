import ChargeScreen from '../screens/billing/ChargeScreen';
import ConsumptionScreen from '../screens/billing/ConsumptionScreen';
import DocumentScreen from '../screens/billing/DocumentScreen';
import InvoicesScreen from '../screens/billing/InvoicesScreen';
import TripReportScreen from '../screens/billing/TripReportScreen';
import { renderSubscriberLayout } from './layouts';

export const BILLING_SCREENS = {
  Charge: { screen: ChargeScreen, layout: renderSubscriberLayout },
  Consumption: { screen: ConsumptionScreen, layout: renderSubscriberLayout },
  Document: { screen: DocumentScreen, layout: renderSubscriberLayout },
  Invoices: { screen: InvoicesScreen, layout: renderSubscriberLayout },
  TripReport: { screen: TripReportScreen, layout: renderSubscriberLayout },
};
