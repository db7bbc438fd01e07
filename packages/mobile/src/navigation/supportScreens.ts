import ContactScreen from '../screens/support/ContactScreen';
import DisputeScreen from '../screens/support/DisputeScreen';
import HelpScreen from '../screens/support/HelpScreen';
import SuggestionScreen from '../screens/support/SuggestionScreen';
import TicketScreen from '../screens/support/TicketScreen';
import TicketsScreen from '../screens/support/TicketsScreen';
import { renderSubscriberLayout } from './layouts';

export const SUPPORT_SCREENS = {
  Contact: ContactScreen,
  Dispute: { screen: DisputeScreen, layout: renderSubscriberLayout },
  Help: HelpScreen,
  Suggestion: SuggestionScreen,
  Ticket: TicketScreen,
  Tickets: TicketsScreen,
};
