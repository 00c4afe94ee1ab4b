export { SectionScreen as default } from '@/components/recommended/section-screen';
