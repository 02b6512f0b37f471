export { QuotesScreen as default } from '../../components/quotes/QuotesScreen';
