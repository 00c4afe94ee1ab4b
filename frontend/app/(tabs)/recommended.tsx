export { RecommendedScreen as default } from '@/components/recommended/recommended-screen';
