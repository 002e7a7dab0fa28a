// Converts stored rows to the responses that several routes share.
import type { Brand, Conversion, ConversionStatus, PublicBrand } from '@/api/types';

import type { ConversionRow } from './state';

export function toPublicBrand({ id, name, website, category, logoUrl }: Brand): PublicBrand {
  return { id, name, website, category, logoUrl };
}

function getStatus({ state, approvedAt }: ConversionRow): ConversionStatus {
  if (state === 'paid' || state === 'rejected') return state;
  return approvedAt ? 'approved' : 'pending';
}

export function toPromoterConversion(conversion: ConversionRow): Conversion {
  const { link, state, channel, terms, orderRef, refundRefs, ...fields } = conversion;
  return {
    ...fields,
    campaignId: link.campaign.id,
    campaignTitle: link.campaign.title,
    brandName: link.campaign.brand.name,
    linkId: link.id,
    linkCode: link.code,
    promoterId: link.isDeleted ? null : link.promoter.id,
    promoterName: link.isDeleted ? null : link.promoter.displayName,
    status: getStatus(conversion),
    awaitingFunds: state === 'awaiting_funds',
    voidReason: state === 'voided' ? conversion.cancellationCause : null,
  };
}

export function toBrandConversion(conversion: ConversionRow): Conversion {
  return { ...toPromoterConversion(conversion), orderRef: conversion.orderRef };
}
