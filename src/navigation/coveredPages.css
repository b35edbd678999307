/*
 * In a browser the navigators hide a covered page with `display: none`. FlashList then measures every row as 0 high,
 * renders them all and loses its place (Shopify/flash-list#2231). So a covered page stays laid out, but unseen.
 */
#root [style*='display: none']:has([role='heading']) {
    display: flex !important;
    visibility: hidden;
}
