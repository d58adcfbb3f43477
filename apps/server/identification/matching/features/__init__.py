"""The named features of the ranking model. weights.json holds the weight of each.

A feature that is left out is 0. No feature treats what the label does not show as a conflict.
"""
