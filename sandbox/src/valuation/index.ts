import { z } from 'zod';
import type { SandboxPart } from '../core/part';
import { today } from '../core/world';
import { searchQuery, searchReply } from './address-search';
import { propertyEstimate, vehicleEstimate } from './estimates';

const vehicle = z.object({ plate: z.string().regex(/^([가-힣]{2})?\d{1,3}[가-힣]\d{4}$/) });
const property = z.object({ building_code: z.string().regex(/^\d{25}$/) });

export const valuationPart: SandboxPart = {
  provider: 'valuation',

  routes(app, world) {
    app.get('/addrlink/addrLinkApi.do', (request) => searchReply(searchQuery.parse(request.query)));

    app.post('/v1/vehicle-estimates', (request) => {
      return vehicleEstimate(vehicle.parse(request.body).plate, today(world));
    });

    app.post('/v1/property-estimates', (request) => {
      return propertyEstimate(property.parse(request.body).building_code, today(world));
    });
  },
};
