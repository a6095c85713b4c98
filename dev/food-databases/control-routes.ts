import { Router } from 'express';
import { behaviourSchema, sourceSchema, type Conditions } from './conditions';

export function controlRoutes({ behave, report, reset }: Conditions): Router {
  return Router()
    .get('/', (_request, response) => {
      response.json(report());
    })
    .delete('/', (_request, response) => {
      reset();
      response.json(report());
    })
    .put('/:source', (request, response) => {
      behave(
        sourceSchema.parse(request.params.source),
        behaviourSchema.parse(request.body),
      );
      response.json(report());
    });
}
