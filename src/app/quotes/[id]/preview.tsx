export { PreviewScreen as default } from '../../../components/quotes/PreviewScreen';
