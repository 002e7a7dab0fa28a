-- The idempotency key of the request that created the campaign.
ALTER TABLE campaigns ADD COLUMN request_id uuid;

CREATE UNIQUE INDEX campaigns_by_request ON campaigns (brand_id, request_id) WHERE request_id IS NOT NULL;
