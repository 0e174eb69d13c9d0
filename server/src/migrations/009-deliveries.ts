export const deliveries = `
create table deliveries (
  like dated_template including all,
  like decision_template,
  order_id uuid not null check (order_id = id),
  customer_id uuid not null,
  driver_id uuid not null,
  status text not null
    check (status in ('assigned', 'code_sent', 'photo_pending', 'signed', 'cancelled')),
  code_sent_at timestamptz,
  code_expires_at timestamptz,
  attempts integer not null,
  photo_id uuid,
  photo_at timestamptz,
  signed_at timestamptz,
  failure_reason text,
  foreign key (org_id, order_id) references orders,
  foreign key (org_id, driver_id) references members
);
create index on deliveries (org_id, photo_id) where photo_id is not null;

-- Apart from the deliveries, so that no query for a phone can select a hash.
create table delivery_codes (
  org_id uuid not null,
  delivery_id uuid not null,
  code_hash text,
  next_send_at timestamptz not null,
  primary key (org_id, delivery_id),
  foreign key (org_id, delivery_id) references deliveries
);

create table location_pings (
  org_id uuid not null,
  id uuid not null,
  user_id uuid not null,
  lat double precision not null,
  lng double precision not null,
  at timestamptz not null,
  primary key (org_id, id),
  foreign key (org_id, user_id) references members
);
create index on location_pings (org_id, user_id, at);
`;
