export { RoadmapScreen as default } from '../../components/roadmap/roadmap-screen';
