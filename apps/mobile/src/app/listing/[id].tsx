export { ListingDetailScreen as default } from '../../features/listing-detail/listing-detail-screen';
