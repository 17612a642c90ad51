import { BiltyForm } from './BiltyForm';
import { CarReport } from './CarReport';
import { JobDetail } from './JobDetail';
import { JobForm } from './JobForm';
import { Jobs } from './Jobs';
import { PackingSlip } from './PackingSlip';

export const screens = { Jobs, JobDetail, JobForm, BiltyForm, PackingSlip, CarReport };
