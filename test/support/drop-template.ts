import { dropDatabase } from '../../dev/database/cluster';

export default () => dropDatabase(process.env.TEST_TEMPLATE);
