export { CompanyProfileScreen as default } from '../../components/settings/CompanyProfileScreen';
