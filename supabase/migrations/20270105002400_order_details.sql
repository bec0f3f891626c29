-- An order as the app and the e-mails show it. Null for one that the caller may not see.
create function shop.order_details(wanted_order uuid) returns json
language plpgsql stable set search_path = '' as $$
begin
  return (
    select json_build_object(
      'id', id, 'number', number, 'status', status, 'isGift', is_gift,
      'createdAt', created_at, 'paidAt', paid_at, 'receiptNumber', receipt_number,
      'paymentUrl', case when holds_stock and expires_at > now() then payment_url end,
      'expiresAt', expires_at,
      'booksCents', books_cents, 'deliveryCents', delivery_cents, 'totalCents', total_cents,
      'vat', (
        select coalesce(json_agg(json_build_object('percent', percent, 'cents', cents) order by percent), '[]')
        from (
          select percent, sum(shop.vat_in(gross, percent)) as cents
          from (values (book_vat_percent, books_cents), (delivery_vat_percent, delivery_cents)) part (percent, gross)
          where gross > 0 group by percent
        ) rate
      ),
      'delivery', json_build_object(
        'method', delivery_method, 'placeName', place_name, 'addressLine', address_line, 'postcode', postcode,
        'town', town, 'recipientName', recipient_name, 'recipientPhone', recipient_phone,
        'trackingCode', tracking_code
      ),
      'minDays', min_days, 'maxDays', max_days, 'shippedAt', shipped_at,
      'canCancel', status = 'paid' or holds_stock,
      'canWithdraw', shop.can_withdraw(orders),
      'withdrawUntil', shop.last_day_to_withdraw(delivered_at),
      'lines', (
        select json_agg(json_build_object(
          'bookId', line.book_id, 'isbn', line.isbn, 'title', line.title, 'authors', line.authors,
          'workId', book.work_id, 'coverUrl', book.cover_url,
          'qty', line.qty, 'refundedQty', line.refunded_qty, 'unitCents', line.unit_cents
        ) order by line.position)
        from shop.order_lines line join shop.books book on book.id = line.book_id
        where line.order_id = orders.id
      ),
      'refunds', (
        select coalesce(json_agg(json_build_object(
          'id', refund.id, 'amountCents', refund.amount_cents, 'reason', refund.reason, 'status', refund.status,
          'creditNoteNumber', refund.credit_note_number, 'vatCents', refund.book_vat_cents + refund.delivery_vat_cents
        ) order by refund.created_at), '[]')
        from shop.refunds refund where refund.order_id = orders.id
      ),
      'timeline', (
        select coalesce(json_agg(
          json_build_object('kind', event.kind, 'at', event.at, 'refundId', event.refund_id) order by event.id
        ), '[]')
        from shop.order_events event where event.order_id = orders.id
      )
    )
    from shop.orders where id = wanted_order
  );
end
$$;

grant execute on function shop.order_details to authenticated;
