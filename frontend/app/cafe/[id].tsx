export { CafeScreen as default } from '@/components/detail/cafe-screen';
