export { QuotationScreen as default } from '../../../components/quotes/QuotationScreen';
