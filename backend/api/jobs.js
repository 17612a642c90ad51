import { comment, job, jobStatus } from '#domain/schemas/jobs.js';
import { createComment, createJob, setJobStatus, updateJob } from '../services/jobs.js';
import { resourceRoutes } from './support/resource-routes.js';

export default async function jobRoutes(app) {
  resourceRoutes(app, 'jobs')
    .create(job.create, createJob)
    .patch(job.patch, updateJob)
    .action('status', 'Move a job on, or cancel it', jobStatus, setJobStatus);

  resourceRoutes(app, 'comments').create(comment, createComment);
}
