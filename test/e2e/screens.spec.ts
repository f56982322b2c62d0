// Each tour visits the screens of one area and calls inspectScreen() on their main states.
import './tours/account';
import './tours/chat';
import './tours/emptyStates';
import './tours/housing';
import './tours/listings';
import './tours/notifications';
import './tours/orderOutcomes';
import './tours/orders';
import './tours/requests';
import './tours/safety';
import './tours/search';
